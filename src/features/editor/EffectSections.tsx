import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionGroup,
  AppText,
  FormRow,
  FormSection,
  IconButton,
  TextAction,
} from '../../components';
import { moveItem } from '../../setups/liveSetup';
import { PARAMETERS } from '../../synth/parameters';
import {
  EFFECT_TYPES,
  effectSchema,
  MAX_EFFECT_COUNT,
  type Effect,
  type EffectType,
} from '../../synth/soundSettings';
import { ParameterRows, type SettingsChangeHandler } from './ParameterRows';

const EFFECT_NAMES: Record<EffectType, string> = {
  reverb: 'Reverb',
  delay: 'Delay',
  chorus: 'Chorus',
  distortion: 'Distortion',
  compressor: 'Compressor',
};

/** A compressor works on the whole signal, so it starts fully wet. */
function createEffect(type: EffectType): Effect {
  return effectSchema.parse(type === 'compressor' ? { type, wet: 1 } : { type });
}

interface EffectSectionProps {
  effects: readonly Effect[];
  index: number;
  onChange: (effects: Effect[]) => void;
}

function EffectSection({ effects, index, onChange }: EffectSectionProps): ReactElement {
  const effect = effects[index];
  const name = EFFECT_NAMES[effect.type];
  const replaceEffect = (replacement: Effect): void =>
    onChange(effects.map((other, otherIndex) => (otherIndex === index ? replacement : other)));
  return (
    <FormSection>
      <FormRow label={`Effect ${index + 1}`}>
        <View style={styles.heading}>
          <AppText
            role="heading"
            variant="subheading"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.name}
          >
            {name}
          </AppText>
          <IconButton
            icon="chevronUp"
            label={`Move ${name} earlier`}
            isDisabled={index === 0}
            onPress={() => onChange(moveItem(effects, index, index - 1))}
          />
          <IconButton
            icon="chevronDown"
            label={`Move ${name} later`}
            isDisabled={index === effects.length - 1}
            onPress={() => onChange(moveItem(effects, index, index + 1))}
          />
          <IconButton
            icon="close"
            label={`Remove ${name}`}
            onPress={() => onChange(effects.filter((_, otherIndex) => otherIndex !== index))}
          />
        </View>
      </FormRow>
      <ParameterRows
        groupName={name}
        definitions={PARAMETERS.effect}
        values={effect}
        onChange={replaceEffect}
      />
      <ParameterRows
        groupName={name}
        definitions={PARAMETERS[effect.type]}
        values={effect.params}
        onChange={params => replaceEffect({ ...effect, params } as Effect)}
      />
    </FormSection>
  );
}

interface EffectSectionsProps {
  effects: readonly Effect[];
  onChange: SettingsChangeHandler;
}

/** The effects chain, in the order in which the sound passes through it. */
export const EffectSections = memo(function EffectSectionsView({
  effects,
  onChange,
}: EffectSectionsProps): ReactElement {
  const changeEffects = (nextEffects: Effect[]): void => onChange({ effects: nextEffects });
  return (
    <>
      {effects.map((effect, index) => (
        <EffectSection
          key={`${index}/${effect.type}`}
          effects={effects}
          index={index}
          onChange={changeEffects}
        />
      ))}
      <FormSection>
        {effects.length === 0 && (
          <FormRow label="Effects">{`None yet. Add up to ${MAX_EFFECT_COUNT}; the sound passes through them in order.`}</FormRow>
        )}
        <FormRow label="Add">
          {effects.length < MAX_EFFECT_COUNT ? (
            <ActionGroup>
              {EFFECT_TYPES.map(type => (
                <TextAction
                  key={type}
                  leadingIcon="plus"
                  label={EFFECT_NAMES[type]}
                  aria-label={`Add ${EFFECT_NAMES[type]}`}
                  onPress={() => changeEffects([...effects, createEffect(type)])}
                  style={styles.addAction}
                />
              ))}
            </ActionGroup>
          ) : (
            `A sound holds ${MAX_EFFECT_COUNT} effects. Remove one to add another.`
          )}
        </FormRow>
      </FormSection>
    </>
  );
});

const styles = StyleSheet.create({
  // The last icon, not its touch target, lines up with the page margin.
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -16 },
  // The name may reach into the padding of the first button.
  name: { flex: 1, marginRight: -14 },
  addAction: { minWidth: 92 },
});
