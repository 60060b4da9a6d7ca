// The library's defaults are Argon2id with OWASP's recommended cost.
export { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
