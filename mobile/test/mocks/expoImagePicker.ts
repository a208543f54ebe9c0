import { createPickerResult, fakeDevice } from '../fakeDevice';

export const launchImageLibraryAsync = jest.fn(async () => createPickerResult(fakeDevice.galleryUris));

export const getPendingResultAsync = async () => createPickerResult(fakeDevice.pendingGalleryUris);
