import { useFormContext } from 'react-hook-form';

import { splitCoordinatePair } from '@/domain/generator/coordinates';
import type { GeneratorDraft, GeneratorError } from '@/domain/generator/types';

import { DraftField } from './DraftField';

const AXES = ['latitude', 'longitude'] as const;

export function LocationFields({ errors }: { errors: GeneratorError[] }) {
  const { setValue } = useFormContext<GeneratorDraft>();

  function distributePair(text: string) {
    const pair = splitCoordinatePair(text);
    if (pair) AXES.forEach((axis) => setValue(axis, pair[axis]));
  }

  return AXES.map((axis, index) => (
    <DraftField key={axis} name={axis} nextName={AXES[index + 1]} errors={errors} onCommit={distributePair} />
  ));
}
