const padTwoDigits = value => String(value).padStart(2, '0');

/** Returns a timer or transcript position: `0:07`, `12:34` or `1:02:03`. */
export function formatClock(elapsedMs) {
  const totalSeconds = Math.floor(elapsedMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);

  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Returns a rounded length: `45 s`, `12 min` or `1 h 5 min`. The symbols are the same in English and Spanish. */
export function formatDuration(durationSec) {
  if (durationSec < 60) {
    return `${Math.floor(durationSec)} s`;
  }
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;

  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}
