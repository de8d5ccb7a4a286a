import { problemKind } from './problem-kind';

export interface FieldError {
  /** The path to the field, joined by dots: `address.postcode`. */
  field: string;
  message: string;
}

export const generalProblems = {
  malformed_request: problemKind(400, 'La demande est illisible.'),
  sign_in_required: problemKind(401, 'Reconnectez-vous pour continuer.'),
  premium_required: problemKind(402, 'Cette fonction fait partie de Premium.'),
  not_found: problemKind(404, 'Cette page n’existe pas.'),
  link_expired: problemKind(404, 'Ce lien n’est pas valable, ou ne l’est plus.'),
  busy: problemKind(409, 'Réessayez'),
  too_large: problemKind(413, ({ maxBytes }: { maxBytes: number }) => {
    return `Cet envoi est trop volumineux : la limite est de ${maxBytes / 2 ** 20} Mo.`;
  }),
  invalid_input: problemKind(422, ({ errors }: { errors: FieldError[] }) =>
    [...new Set(errors.map((error) => error.message))].join(' '),
  ),
  id_taken: problemKind(422, 'Cet élément est déjà enregistré.'),
  idempotency_key_reused: problemKind(
    422,
    'Cette demande a déjà été envoyée avec un autre contenu.',
  ),
  too_many_requests: problemKind(429, ({ retryAfterSeconds }: { retryAfterSeconds: number }) => {
    return `Trop de tentatives. Réessayez dans ${Math.ceil(retryAfterSeconds / 60)} min.`;
  }),
  server_fault: problemKind(500, 'Une erreur est survenue de notre côté. Réessayez.'),
  unavailable: problemKind(503, 'Le service est momentanément indisponible. Réessayez.'),
  // The last two never come from the server.
  phone_fault: problemKind(
    500,
    'Le téléphone n’a pas pu terminer. Vérifiez son espace libre et réessayez.',
  ),
  unreachable: problemKind(503, 'Connexion impossible, réessayez'),
};
