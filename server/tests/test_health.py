def test_readiness_reports_available_services(client):
    response = client.get("/ready")

    assert response.json() == {"isRedisAvailable": True}
