export function concatenateSamples(arrays) {
  const samples = new Int16Array(
    arrays.reduce((count, array) => count + array.length, 0),
  );
  let offset = 0;
  for (const array of arrays) {
    samples.set(array, offset);
    offset += array.length;
  }
  return samples;
}
