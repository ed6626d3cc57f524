"""The eBay adapter: the only package that knows eBay's wire format."""
