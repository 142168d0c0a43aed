import type { TextUnit, WriteResult } from '../officeContent';
import { joinBilingualText } from './inlineContent';

/** Makes `unit` write both languages into its one paragraph when the output is bilingual. */
export function enableBilingualText(unit: TextUnit): TextUnit {
  const { writeTranslation, richText } = unit;
  unit.duplicates?.forEach(enableBilingualText);
  unit.writeTranslation = (translation, options) => {
    const isBilingual = options.content !== 'translated';
    writeTranslation?.(
      isBilingual ? joinBilingualText(richText, translation) : translation,
      options,
    );
  };
  return unit;
}

/** Text that a paired sheet or slide shares with its original stays in the source language. */
export function reportSharedUnits(copiedPartNames: Set<string>, { outcomes }: WriteResult): void {
  const copiedOutcomes = new Set(
    [...outcomes]
      .filter(([unit]) => copiedPartNames.has(unit.partName))
      .map(([, outcome]) => outcome),
  );
  for (const outcome of outcomes.values()) {
    if (!copiedOutcomes.has(outcome)) Object.assign(outcome, { outcome: 'kept', scale: undefined });
  }
}
