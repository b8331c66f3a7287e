const fontUrls = import.meta.glob(
  [
    '../../src/assets/fonts/*.ttf',
    '../../node_modules/@react-native-vector-icons/material-design-icons/fonts/*.ttf',
  ],
  { eager: true, exhaustive: true, import: 'default', query: '?url' },
);

/** Registers each font under its file name, as the native projects do. */
export function loadFonts() {
  return Promise.all(
    Object.entries(fontUrls).map(async ([filePath, url]) => {
      const family = filePath.split('/').pop().replace('.ttf', '');
      document.fonts.add(await new FontFace(family, `url("${url}")`).load());
    }),
  );
}
