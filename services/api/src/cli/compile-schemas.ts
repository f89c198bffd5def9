// Loads first, because it affects only the schemas that are made after it.
import 'zod/compile';
