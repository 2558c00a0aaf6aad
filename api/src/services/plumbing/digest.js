import { hash } from 'node:crypto';

export const digest = (text) => hash('sha256', text, 'base64url');
