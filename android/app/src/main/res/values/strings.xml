<resources>
    <string name="app_name">Tapedrop</string>
    <!-- Overrides "temporary_channel", the player's channel name in the notification settings. -->
    <string name="rntp_temporary_channel_name">Starting a preview</string>
</resources>
