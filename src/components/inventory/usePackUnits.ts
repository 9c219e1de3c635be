import { useRef } from 'react';
import type { BaseUnit, Unit } from '@/domain/records';
import { baseUnitOf, likeUnit } from '@/domain/specUnits';

/** The pack unit for a newly chosen base unit. A slip to ml and back must not turn 1 kg into 1 g. */
export function usePackUnits() {
  const lastUsed = useRef<Partial<Record<BaseUnit, Unit>>>({});
  return (current: Unit, chosen: BaseUnit) => {
    lastUsed.current[baseUnitOf(current)] = current;
    return lastUsed.current[chosen] ?? likeUnit(current, chosen);
  };
}
