import { useState } from 'react';
import { Column } from '../../atoms';
import { ChoiceRow, SelectField, Sheet } from '../../molecules';

type Props = { value: number | null; onChange: (version: number | null) => void };

const LABEL = 'Lowest Android version';
const VERSIONS = [null, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17];

const nameOf = (version: number | null) => (version ? `Android ${version}` : 'Any');

export const AndroidVersionField = ({ value, onChange }: Props) => {
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <SelectField label={LABEL} value={nameOf(value)} onPress={() => setChoosing(true)} />
      <Sheet visible={isChoosing} title={LABEL} onClose={() => setChoosing(false)}>
        <Column role="radiogroup" aria-label={LABEL}>
          {VERSIONS.map((version) => (
            <ChoiceRow
              key={nameOf(version)}
              kind="radio"
              label={nameOf(version)}
              checked={version === value}
              onPress={() => {
                onChange(version);
                setChoosing(false);
              }}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
};
