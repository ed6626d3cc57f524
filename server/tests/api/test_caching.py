def test_seller_data_is_not_stored_by_http_caches(client):
    response = client.get("/me")

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")
