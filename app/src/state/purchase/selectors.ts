import type { StoreState } from '../store-state';

export function selectIsUnlocked(state: StoreState): boolean {
  return state.entitlement.status === 'unlocked';
}
