<!-- From Android 12, allowBackup="false" does not stop a device-to-device transfer. Copied tokens
     could not be decrypted, because their key stays in the old device's keystore. -->
<data-extraction-rules>
  <device-transfer>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
  </device-transfer>
</data-extraction-rules>
