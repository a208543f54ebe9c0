export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate: jest.fn((uri: string) => ({
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => ({ width: 4_000, height: 3_000, saveAsync: async () => ({ uri }), release: jest.fn() }),
  })),
};
