export const MissionsLeftRow: () => null = () => null;
