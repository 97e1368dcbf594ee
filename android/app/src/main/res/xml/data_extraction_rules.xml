<data-extraction-rules>
    <!-- A transfer to a new phone carries the register. It omits the keychain, whose keys cannot leave this device. -->
    <device-transfer>
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    </device-transfer>
</data-extraction-rules>
