<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <!-- Metro and the development server use plain HTTP. -->
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
