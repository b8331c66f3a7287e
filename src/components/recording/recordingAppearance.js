export const STATUS_APPEARANCES = {
  recording: { icon: 'record-circle', tone: 'danger' },
  paused: { icon: 'pause-circle', tone: 'warning' },
};

// Text that does not scroll scales less, so that the content keeps most of the screen.
export const MAX_FIXED_FONT_SCALE = 1.3;
