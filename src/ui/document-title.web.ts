import { t } from '@lingui/core/macro';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type * as native from './document-title';

export const useDocumentTitle: typeof native.useDocumentTitle = (title) =>
  useFocusEffect(
    useCallback(() => {
      document.title = [...new Set([title, t`Farm & Garden`])].join(' · ');
    }, [title]),
  );
