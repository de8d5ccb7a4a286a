import { z } from 'zod';
import { line } from '../text/text-fields';

export const Email = line(254, 'Indiquez une adresse e-mail.')
  .toLowerCase()
  .check(z.email('Cette adresse e-mail est invalide : écrivez par exemple nom@exemple.fr.'));
