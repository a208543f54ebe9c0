import type { ComponentClass } from 'react';
import { Platform, type ModalProps } from 'react-native';

const PresetModal: ComponentClass<ModalProps> = require('@react-native/jest-preset/jest/mocks/Modal').default;

/** Adds `onDismiss`, which only iOS emits, to the preset's mock. */
export default class Modal extends PresetModal {
  override componentDidUpdate(previousProps: ModalProps) {
    if (Platform.OS === 'ios' && previousProps.visible && !this.props.visible) this.props.onDismiss?.();
  }
}
