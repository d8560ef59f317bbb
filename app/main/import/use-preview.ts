import { useQuery } from '@tanstack/react-query';
import { type Choices, mergeChoices, type Preview } from '@warehouse/core/wire/import-preview';
import { useState } from 'react';
import { useSignedIn } from '@/context/session-context';
import { useDebounced } from '@/hooks/use-debounced';

/** A file on the server, with its first preview and the choices behind it. */
export interface Upload {
  id: string;
  name: string;
  choices: Choices;
  preview: Preview;
}

export interface Previewing {
  /** The latest that the server gave. */
  preview: Preview;
  /** False while the preview is still that of earlier choices. */
  isCurrent: boolean;
  error: Error | null;
  retry(): void;
  /** The supervisor's own, to send. */
  given: Choices;
  /** With the remembered ones, to show. */
  choices: Choices;
  choose(answer: Choices): void;
}

/** So that the file is not read again at every key. */
const TYPING_PAUSE_MS = 300;

export function usePreview(upload: Upload): Previewing {
  const { api } = useSignedIn();
  const [given, setGiven] = useState(upload.choices);
  const typed = useDebounced(given.reference ?? upload.preview.reference, TYPING_PAUSE_MS);
  const reference = given.reference === undefined ? undefined : typed;
  const asked = { ...given, reference };
  const { data, error, refetch } = useQuery({
    queryKey: ['import-preview', upload.id, asked],
    queryFn: () => api.previewUpload(upload.id, asked),
    initialData: given === upload.choices ? upload.preview : undefined,
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  });
  // Kept through a failure too, so that the choice which caused it can be changed.
  const [preview, setPreview] = useState(upload.preview);
  if (data && data !== preview) setPreview(data);

  return {
    preview,
    isCurrent: data !== undefined && reference === given.reference,
    error,
    retry: () => void refetch(),
    given,
    choices: mergeChoices(preview.choices, given),
    // Another sheet has other columns, to which the answers so far do not apply.
    choose: (answer) => setGiven(mergeChoices(answer.sheet ? upload.choices : given, answer)),
  };
}
