import { createPermissionHook } from 'expo-modules-core';
import { Component } from 'react';

import { createPermissionResponse, fakeDevice } from '../fakeDevice';

export const useCameraPermissions = createPermissionHook({
  getMethod: async () => createPermissionResponse(fakeDevice.cameraPermission),
  async requestMethod() {
    fakeDevice.cameraPermission = fakeDevice.cameraPromptResult;
    return createPermissionResponse(fakeDevice.cameraPermission);
  },
});

export class CameraView extends Component<{ onCameraReady: () => void }> {
  componentDidMount() {
    this.props.onCameraReady();
  }

  async takePictureAsync() {
    return { uri: 'file:///camera/photo.jpg' };
  }

  render() {
    return null;
  }
}
