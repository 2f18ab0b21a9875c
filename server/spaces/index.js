export const createSpaces = () => ({ stayRefusals: async () => new Map() });
