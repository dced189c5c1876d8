<resources>
    <color name="accent">#7ab8f5</color>
    <color name="window_background">#121212</color>
</resources>
