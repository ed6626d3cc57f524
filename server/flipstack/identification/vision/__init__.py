"""Image processing and OCR. Only the OCR child processes import this package."""
