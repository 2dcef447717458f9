/** An error whose message is written for the user. */
export class Refusal extends Error {}

export const messageFor = (error, otherwise) => (error instanceof Refusal ? error.message : otherwise);
