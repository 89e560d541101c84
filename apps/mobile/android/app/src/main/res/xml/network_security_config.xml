<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <!-- Plain HTTP only to the camera's setup hotspot and to mDNS names on the local network. -->
    <domain-config cleartextTrafficPermitted="true">
        <domain includeSubdomains="false">10.42.0.1</domain>
        <domain includeSubdomains="true">local</domain>
    </domain-config>
</network-security-config>
