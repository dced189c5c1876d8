<resources>
    <color name="accent">#1565c0</color>
    <color name="window_background">#f4f5f7</color>
</resources>
