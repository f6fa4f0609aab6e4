/** The bytes are not a complete JPEG, PNG or WebP image within the size limits. */
export class InvalidImageError extends Error {
  override readonly name = 'InvalidImageError';
}
