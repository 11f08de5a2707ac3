import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  confirmAction,
  EmptyState,
  ListRow,
  LoadingState,
  Screen,
  ScreenHeader,
  showToast,
  Typography,
} from '@/components/ui';
import { useLanguage, useLiveQuery, useWrite } from '@/hooks';
import type { ScreenProps } from '@/services/navigation';

import { AnswerCard } from '../components/AnswerCard';
import { buildConflictQuestion, type ConflictQuestion } from '../data/conflictQuestion';
import { type ConflictSide, listConflicts, resolveConflict } from '../data/conflicts';
import { getConflictId, getConflictKind } from '../domain/conflictKind';

export function ConflictResolverScreen({ navigation, route }: ScreenProps<'ConflictResolver'>) {
  const { t } = useTranslation();
  const firstId = route.params?.conflictId;
  const [resolvedCount, setResolvedCount] = useState(0);
  const result = useLiveQuery(['conflictQuestion', firstId, useLanguage()], async (queries) => {
    const conflicts = await listConflicts(queries);
    const conflict = conflicts.find((entry) => getConflictId(entry) === firstId) ?? conflicts[0];
    return {
      openCount: conflicts.length,
      question: conflict && (await buildConflictQuestion(queries, conflict)),
    };
  });

  if (!result?.question) {
    return (
      <Screen header={<ScreenHeader title={t('sync.conflict.field.title')} />}>
        {result ? (
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t('sync.conflict.none.title')}
            message={t('sync.conflict.none.message')}
            action={{ label: t('common.done'), onPress: navigation.goBack }}
          />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  const { question, openCount } = result;
  const total = resolvedCount + openCount;
  const handleResolved = () => {
    if (openCount > 1) return setResolvedCount(resolvedCount + 1);
    showToast({ message: t('sync.conflict.saved'), tone: 'success' });
    navigation.goBack();
  };
  return (
    <QuestionScreen
      key={getConflictId(question.conflict)}
      question={question}
      position={
        total > 1 ? t('sync.conflict.position', { index: resolvedCount + 1, total }) : undefined
      }
      onResolved={handleResolved}
    />
  );
}

type QuestionProps = { question: ConflictQuestion; position?: string; onResolved: () => void };

function QuestionScreen({ question, position, onResolved }: QuestionProps) {
  const { t } = useTranslation();
  const write = useWrite();
  const { conflict, record, answers, signatureIds = [] } = question;
  const [side, setSide] = useState<ConflictSide>();
  const [isSaving, setIsSaving] = useState(false);
  const chosenAnswer = answers.find((answer) => answer.side === side) ?? answers[0]!;
  const comparesText = getConflictKind(conflict) === 'field';

  const confirmSignatureRemoval = () =>
    confirmAction({
      title: t('sync.conflict.removal.title', { count: signatureIds.length }),
      message: t('sync.conflict.removal.message'),
      confirmLabel: t('sync.conflict.removal.confirm', { count: signatureIds.length }),
      isDestructive: true,
    });

  async function saveChoice() {
    const removesSignatures = chosenAnswer.side === 'local' && signatureIds.length > 0;
    if (removesSignatures && !(await confirmSignatureRemoval())) return;
    setIsSaving(true);
    const { isSaved } = await write((transaction) =>
      resolveConflict(transaction, conflict, chosenAnswer.side, signatureIds),
    );
    setIsSaving(false);
    if (isSaved) onResolved();
  }

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={question.title} subtitle={position} />}
      footer={<Button label={chosenAnswer.buttonLabel} isLoading={isSaving} onPress={saveChoice} />}
    >
      <Typography color="secondary">{question.explanation}</Typography>
      <ListRow {...record} />
      <View role="radiogroup" aria-label={question.title} className="flex-row gap-2">
        {answers.map((answer, index) => (
          <AnswerCard
            key={answer.side}
            answer={answer}
            comparedText={comparesText ? answers[1 - index]?.text : undefined}
            isChecked={answer === chosenAnswer}
            onPress={() => setSide(answer.side)}
          />
        ))}
      </View>
    </Screen>
  );
}
