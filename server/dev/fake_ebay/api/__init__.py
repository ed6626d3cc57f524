"""The REST calls that Flipstack makes, one module for each eBay resource."""
