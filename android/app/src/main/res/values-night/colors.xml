<resources>
    <color name="background">#000000</color>
    <color name="foreground">#FFFFFF</color>
</resources>
