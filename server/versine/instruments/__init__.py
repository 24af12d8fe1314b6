"""Physical and spectral models that render the multisamples of the acoustic sounds."""
