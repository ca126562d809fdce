import {
  bookLookupSchema,
  hasErrorCode,
  parseInput,
  suggestionSchema,
  toIsbn13,
} from '@solapa/contract';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { joinAuthors } from '../../components/FormFields';
import { useScope } from '../../context/runtime';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { queryKeys } from '../../services/queryKeys';
import { showErrorToast, showToast } from '../../utils/toast';

export function useSuggestionForm(searchText: string) {
  const { api, queryClient } = useScope();
  const [idempotencyKey] = useState(randomUUID);
  const [existingBookId, setExistingBookId] = useState<string>();
  const searchedIsbn = toIsbn13(searchText);
  const { control, formState, getValues, setValue, createSubmitHandler } = useSchemaForm(
    suggestionSchema,
    {
      isbn13: searchedIsbn ?? '',
      title: searchedIsbn ? '' : searchText,
      authors: '',
      note: '',
    },
  );
  const leaveScreen = useLeaveGuard(formState.isDirty);

  const lookup = useMutation({
    mutationFn() {
      const { isbn13, title, authors } = getValues();
      return api.suggestions.lookUpBook(
        parseInput(bookLookupSchema, { isbn: isbn13, title, author: authors }),
      );
    },
    onSuccess({ title, authors }) {
      setValue('title', title, { shouldValidate: true });
      if (authors.length > 0) setValue('authors', joinAuthors(authors), { shouldValidate: true });
    },
  });
  const { mutate: startLookup } = lookup;
  useEffect(() => {
    if (searchedIsbn) startLookup();
  }, [searchedIsbn, startLookup]);

  const submit = createSubmitHandler(
    async input => {
      const foundBook = lookup.data?.title === input.title ? lookup.data : undefined;
      await api.suggestions.createSuggestion(
        { ...input, year: foundBook?.year, coverId: foundBook?.coverId },
        idempotencyKey,
      );
      void queryClient.invalidateQueries({ queryKey: queryKeys.suggestions });
      showToast({
        tone: 'success',
        title: 'Recibimos tu sugerencia',
        detail: 'Te avisamos cuando la revisemos.',
      });
      leaveScreen();
    },
    error =>
      hasErrorCode(error, 'book_exists') ? setExistingBookId(error.bookId) : showErrorToast(error),
  );

  return { control, isSubmitting: formState.isSubmitting, lookup, existingBookId, submit };
}
