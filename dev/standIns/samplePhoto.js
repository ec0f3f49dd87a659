const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAGAAAABICAMAAAA+uQBRAAAAD1BMVEVqqvA6Okbz8erUr08UFBt332iCAAAAUklEQVR42u3UsQ7AEBRAUdr+/zfr0GdGqETOnXiGMwgpSZIk6ejukQDTgSdqXAMAGwAvGQAA7Aai+pl1nv0J5MUBAIAXuL5iMHu/HnDJAMABQAHRbBgWoQsdqwAAAABJRU5ErkJggg==';

/** The photo that the simulated image picker returns: a drawing of a shuttle. */
export const samplePhoto = {
  uri: `data:image/png;base64,${PNG_BASE64}`,
  mimeType: 'image/png',
  readBytes: async () =>
    Uint8Array.from(atob(PNG_BASE64), (character) => character.charCodeAt(0)).buffer,
};
