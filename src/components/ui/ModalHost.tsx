import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface ModalStack {
  modalIds: string[];
  setModalIds: Dispatch<SetStateAction<string[]>>;
}

const ModalStackContext = createContext<ModalStack>({
  modalIds: [],
  setModalIds: () => {},
});

/** Registers the caller as an open modal for as long as it is mounted. */
export const useModalRegistration = (): { isTopmost: boolean } => {
  const modalId = useId();
  const { modalIds, setModalIds } = useContext(ModalStackContext);
  useEffect(() => {
    setModalIds(ids => [...ids, modalId]);
    return () => setModalIds(ids => ids.filter(id => id !== modalId));
  }, [modalId, setModalIds]);
  return { isTopmost: modalIds[modalIds.length - 1] === modalId };
};

interface ModalHostProps {
  children: ReactNode;
}

/**
 * Draws modals above `children` and hides `children` from screen readers
 * meanwhile. Unlike sibling native modals on iOS, several can be open at once.
 */
export const ModalHost = ({ children }: ModalHostProps): ReactElement => {
  const [modalIds, setModalIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ modalIds, setModalIds }), [modalIds]);
  return (
    <ModalStackContext value={stack}>
      <View collapsable={false} style={styles.fill}>
        <PortalProvider>
          <View
            collapsable={false}
            aria-hidden={modalIds.length > 0}
            style={styles.fill}
          >
            {children}
          </View>
        </PortalProvider>
      </View>
    </ModalStackContext>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
