/** Input that a rule turns down. The message is written for the user. */
export class Refusal extends Error {}
