import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Banner, Icon, showToast, TextField, Touchable, Typography } from '@/components/ui';
import { speechRecognizer } from '@/services/speech';

import type { Dictation } from '../hooks/useDictation';

function MicrophoneButton({ dictation }: { dictation: Dictation }) {
  const { t } = useTranslation();
  const { isListening } = dictation;
  return (
    <View className="items-center gap-1">
      <Touchable
        aria-label={t(isListening ? 'analysis.dictation.stop' : 'analysis.dictation.start')}
        onPress={isListening ? dictation.stopListening : dictation.startListening}
        className={`rounded-full p-2 ${isListening ? 'bg-tint' : 'bg-transparent'}`}
      >
        <View className="h-16 w-16 items-center justify-center rounded-full bg-primary">
          <Icon name={isListening ? 'stop' : 'mic'} size={28} color="onPrimary" />
        </View>
      </Touchable>
      <Typography variant="metadata" aria-live="polite" className="text-center">
        {t(isListening ? 'analysis.dictation.listening' : 'analysis.dictation.paused')}
      </Typography>
    </View>
  );
}

/** The microphone, or the reason why it cannot be used, above the editable transcript. */
export function TranscriptInput({
  dictation,
  example,
}: {
  dictation: Dictation;
  example?: string;
}) {
  const { t } = useTranslation();
  const { problem } = dictation;

  async function downloadLanguage() {
    try {
      await speechRecognizer.downloadLanguage(dictation.language);
      showToast({ message: t('analysis.dictation.downloadRequested') });
    } catch {
      showToast({ message: t('analysis.dictation.downloadFailed'), tone: 'danger' });
    }
  }

  const actions = {
    permission_denied: {
      label: t('analysis.dictation.settings'),
      onPress: () => Linking.openSettings(),
    },
    language_not_installed: { label: t('analysis.dictation.download'), onPress: downloadLanguage },
    interrupted: { label: t('analysis.dictation.resume'), onPress: dictation.startListening },
    browser: undefined,
    unsupported_device: undefined,
    device_language: undefined,
  };

  return (
    <>
      {problem ? (
        <Banner
          icon="mic-off-outline"
          message={t(`analysis.dictation.problems.${problem}`)}
          action={actions[problem]}
        />
      ) : (
        <MicrophoneButton dictation={dictation} />
      )}
      <TextField
        multiline
        label={t('analysis.dictation.transcript')}
        placeholder={example}
        value={dictation.text}
        onChangeText={dictation.setText}
      />
    </>
  );
}
