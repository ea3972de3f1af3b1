import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { layout } from '../design/layout';
import { Toast } from './Toast';

export function Page(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.page} {...props} />
      <Toast />
    </>
  );
}
