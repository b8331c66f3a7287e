export const STATUS_APPEARANCES = {
  recording: { icon: 'record-circle', tone: 'danger' },
  paused: { icon: 'pause-circle', tone: 'warning' },
};
