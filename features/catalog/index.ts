export { ConditionBadge, ConditionPicker, conditionTones } from './components/ConditionPicker';
export { getRoomIcon } from './components/roomIcons';
export * from './domain/catalog';
export * from './domain/itemState';
export * from './domain/translation';
