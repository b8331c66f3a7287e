import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmContext } from '@hooks/useConfirm';
import Dialog from './Dialog';

export default function ConfirmProvider({ children }) {
  const { t } = useTranslation('common');
  const [options, setOptions] = useState(null);
  const resolveRef = useRef(null);

  const confirm = useCallback(nextOptions => {
    // A new request cancels the open one, so a double tap confirms only once.
    resolveRef.current?.(false);
    setOptions(nextOptions);
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  const closeDialog = isConfirmed => {
    setOptions(null);
    resolveRef.current(isConfirmed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {options && (
        <Dialog
          title={options.title}
          message={options.message}
          onDismiss={() => closeDialog(false)}
          actions={[
            {
              label: options.confirmLabel,
              variant: options.isDestructive ? 'danger' : 'primary',
              onPress: () => closeDialog(true),
            },
            {
              label: options.cancelLabel ?? t('cancel'),
              variant: 'plain',
              onPress: () => closeDialog(false),
            },
          ]}
        />
      )}
    </ConfirmContext>
  );
}
