"""The recognition network, its loss and its training state."""
