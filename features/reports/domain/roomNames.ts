/** Numbers a name that is taken: a second `Chambre` becomes `Chambre 2`. */
export function createUniqueRoomName(name: string, takenNames: string[]): string {
  const baseName = name.replace(/ \d+$/, '');
  let candidate = name;
  for (let number = 2; takenNames.includes(candidate); number++)
    candidate = `${baseName} ${number}`;
  return candidate;
}
