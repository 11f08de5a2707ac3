import type { Dispatch } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, Touchable } from '@/components/ui';
import { playSelectionHaptic } from '@/services/haptics';

import {
  annotationColours,
  type EditorAction,
  type EditorState,
  type Tool,
} from '../domain/editor';

const toolIcons: [Tool, IconName][] = [
  ['arrow', 'arrow-forward'],
  ['rectangle', 'square-outline'],
  ['ellipse', 'ellipse-outline'],
  ['text', 'text'],
  ['freehand', 'brush-outline'],
  ['select', 'move'],
];

const colourNames = Object.keys(annotationColours) as (keyof typeof annotationColours)[];

type Props = { state: EditorState; dispatch: Dispatch<EditorAction>; isVertical: boolean };

export function AnnotatorToolbar({ state, dispatch, isVertical }: Props) {
  const { t } = useTranslation();
  const selection = state.selectedIndex === null ? null : state.annotations[state.selectedIndex];
  const groupDirection = isVertical ? 'flex-col' : 'flex-row';

  function choose(action: EditorAction) {
    playSelectionHaptic();
    dispatch(action);
  }

  return (
    <View
      className={`gap-2 self-center px-4 ${isVertical ? 'flex-row' : 'w-full max-w-form pb-3'}`}
    >
      <View
        role="radiogroup"
        aria-label={t('annotation.colours')}
        className={`justify-center ${groupDirection}`}
      >
        {colourNames.map((name) => {
          const colour = annotationColours[name];
          const isChecked = colour === (selection?.colour ?? state.colour);
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={isChecked}
              aria-label={t(`annotation.colour.${name}`)}
              onPress={() => choose({ type: 'setColour', colour })}
              className="h-11 w-11 items-center justify-center"
            >
              <View
                className={`rounded-full border-2 p-0.5 ${isChecked ? 'border-content' : 'border-background'}`}
              >
                <View
                  className={`h-[30px] w-[30px] rounded-full ${name === 'black' ? 'border border-secondary' : ''}`}
                  style={{ backgroundColor: colour }}
                />
              </View>
            </Touchable>
          );
        })}
      </View>
      <View
        role="radiogroup"
        aria-label={t('annotation.tools')}
        className={`rounded-full border border-border bg-card p-2 ${groupDirection}`}
      >
        {toolIcons.map(([tool, icon]) => (
          <Touchable
            key={tool}
            role="radio"
            aria-checked={tool === state.tool}
            aria-label={t(`annotation.tool.${tool}`)}
            onPress={() => choose({ type: 'setTool', tool })}
            className={`h-11 items-center justify-center rounded-full ${isVertical ? 'w-11' : 'flex-1'} ${tool === state.tool ? 'bg-primary' : 'bg-card'}`}
          >
            <Icon name={icon} color="content" />
          </Touchable>
        ))}
      </View>
    </View>
  );
}
