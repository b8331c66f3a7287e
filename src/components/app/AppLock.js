import { StyleSheet, View } from 'react-native';
import { useAppLock } from '@hooks/useAppLock';
import { IsLockedContext } from '@hooks/useIsLocked';
import LockView from './LockView';
import LogoCover from './LogoCover';

/** Covers `children` while the app is locked or inactive. They stay mounted, so typed text survives. */
export default function AppLock({ children }) {
  const { isActive, isLocked, unlock } = useAppLock();

  return (
    <>
      <View collapsable={false} aria-hidden={isLocked} style={styles.content}>
        <IsLockedContext value={isLocked}>{children}</IsLockedContext>
      </View>
      {isLocked && <LockView isActive={isActive} onUnlock={unlock} />}
      {!isLocked && !isActive && <LogoCover />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
