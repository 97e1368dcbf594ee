<resources>
    <color name="primary">#1976d2</color>
    <color name="window_background">#f5f5f5</color>
</resources>
