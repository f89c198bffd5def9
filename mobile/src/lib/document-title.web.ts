import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

export function useDocumentTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · Gainline`;
    }, [title]),
  );
}
