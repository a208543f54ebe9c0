async def test_the_configuration_has_the_legal_urls_that_are_set(anonymous):
    config = await anonymous.get_json("/config")
    assert (config["privacyPolicyUrl"], config["termsUrl"]) == ("https://lipat.example/privacy", None)
