import { cleanText } from '@duocmua/domain/text';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { SearchInput } from './SearchInput';

import type { ReactElement } from 'react';

const PAUSE_MS = 350;

type Props = {
  label: string;
  /** Given the cleaned text once typing pauses, and at once on Search or on clearing. */
  onSearch(text: string): void;
};

/** Keeps its own text, so that typing re-renders nothing else. */
export function SearchBar({ label, onSearch }: Props): ReactElement {
  const [text, setText] = useState('');
  const wanted = cleanText(text);
  const reported = useRef(wanted);
  const report = (): void => {
    if (reported.current !== wanted) {
      reported.current = wanted;
      onSearch(wanted);
    }
  };
  const onPause = useEffectEvent(report);

  useEffect(() => {
    const timer = setTimeout(() => onPause(), wanted ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [wanted]);

  return (
    <SearchInput
      label={label}
      value={text}
      onChangeText={setText}
      onSubmitEditing={report}
    />
  );
}
