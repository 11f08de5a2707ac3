import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, EmptyState, IconButton, LoadingState } from '@/components/ui';
import { ThemeScope } from '@/context';
import { useDiscardConfirmation, useIsLandscape } from '@/hooks';

import { createEditorState, reduceEditor } from '../domain/editor';
import type { Annotation, Size } from '../domain/types';
import { AnnotatorCanvas } from './AnnotatorCanvas';
import { AnnotatorToolbar } from './AnnotatorToolbar';
import { LabelSheet } from './LabelSheet';

type Props = {
  /** `uri` is undefined while the photo loads. */
  image: { uri: string | undefined; isError: boolean; retry: () => unknown };
  imageSize: Size;
  initialAnnotations: Annotation[];
  /** Resolves with whether the annotations were saved. The screen then closes. */
  onSave: (annotations: Annotation[]) => Promise<boolean>;
};

/** The whole content of the annotator's screen. */
export function Annotator({ image, imageSize, initialAnnotations, onSave }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const [state, dispatch] = useReducer(
    reduceEditor,
    createEditorState(initialAnnotations, imageSize),
  );
  const [saveStatus, setSaveStatus] = useState<'editing' | 'saving' | 'saved'>('editing');
  const hasChanges = !isEqual(state.annotations, state.undoStack[0] ?? state.annotations);
  useDiscardConfirmation(hasChanges && saveStatus !== 'saved');

  useEffect(() => {
    if (saveStatus === 'saved') navigation.goBack();
  }, [navigation, saveStatus]);

  async function saveAnnotations() {
    setSaveStatus('saving');
    const isSaved = !hasChanges || (await onSave(state.annotations));
    setSaveStatus(isSaved ? 'saved' : 'editing');
  }

  return (
    <ThemeScope scheme="dark">
      <StatusBar style="light" />
      <View
        className="flex-1"
        style={{
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        <View className="flex-row items-center gap-2 px-4 py-3">
          <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
          <View className="flex-1" />
          <IconButton
            icon="arrow-undo"
            label={t('annotation.undo')}
            isDisabled={state.undoStack.length === 0}
            onPress={() => dispatch({ type: 'undo' })}
          />
          <IconButton
            icon="arrow-redo"
            label={t('annotation.redo')}
            isDisabled={state.redoStack.length === 0}
            onPress={() => dispatch({ type: 'redo' })}
          />
          <Button
            isCompact
            label={t('common.save')}
            isLoading={saveStatus === 'saving'}
            onPress={saveAnnotations}
            className="shrink"
          />
        </View>
        {image.uri ? (
          <View className={`flex-1 ${isLandscape ? 'flex-row' : 'flex-col'}`}>
            <AnnotatorCanvas imageUri={image.uri} state={state} dispatch={dispatch} />
            <AnnotatorToolbar state={state} dispatch={dispatch} isVertical={isLandscape} />
          </View>
        ) : image.isError ? (
          <EmptyState
            icon="cloud-download-outline"
            title={t('annotation.unavailable.title')}
            message={t('annotation.unavailable.message')}
            action={{ label: t('common.retry'), onPress: image.retry }}
          />
        ) : (
          <LoadingState />
        )}
      </View>
      {state.textEdit && (
        <LabelSheet
          initialText={state.textEdit.annotation.text ?? ''}
          onFinish={(text) => dispatch({ type: 'finishText', text })}
        />
      )}
    </ThemeScope>
  );
}
