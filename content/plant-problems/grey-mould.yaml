kind: disease
text:
  en:
    name: Grey mould
    signs: Fruit, flowers and wounded stems go soft and brown under a dusty grey fur.
    remedy: Ventilate, clear dead petals and leaves, and keep fruit off the soil. Bag mouldy parts gently so the spores do not fly.
  es:
    name: Moho gris
    signs: Frutos, flores y tallos heridos se ablandan y pardean bajo una pelusa gris polvorienta.
    remedy: Ventila, retira pétalos y hojas muertos y separa los frutos del suelo. Embolsa lo enmohecido con cuidado para no esparcir esporas.
  fr:
    name: Pourriture grise
    signs: Fruits, fleurs et tiges blessées ramollissent et brunissent sous un feutrage gris poudreux.
    remedy: Aérez, ôtez pétales et feuilles morts et isolez les fruits du sol. Ensachez doucement les parties moisies pour ne pas disperser les spores.
  de:
    name: Grauschimmel
    signs: Früchte, Blüten und verletzte Stängel werden unter stäubendem grauem Pelz weich und braun.
    remedy: Lüften, Abgestorbenes ausputzen und Früchte vom Boden fernhalten. Schimmliges vorsichtig eintüten, damit keine Sporen fliegen.
  pt:
    name: Mofo-cinzento
    signs: Frutos, flores e caules feridos amolecem e escurecem sob um bolor cinza poeirento.
    remedy: Ventile, retire pétalas e folhas mortas e afaste os frutos do chão. Ensaque as partes mofadas com cuidado para não espalhar esporos.
  it:
    name: Muffa grigia
    signs: Frutti, fiori e fusti feriti diventano molli e bruni sotto una peluria grigia polverosa.
    remedy: Arieggia, togli petali e foglie morti e solleva i frutti da terra. Insacchetta piano le parti ammuffite per non spargere spore.
  tr:
    name: Kurşuni küf
    signs: Meyve, çiçek ve yaralı saplar tozlu gri bir küf altında yumuşayıp kararır.
    remedy: Havalandırın, ölü yaprak ve çiçekleri temizleyin, meyveyi topraktan uzak tutun. Küflü kısımları sporlar uçuşmadan yavaşça poşetleyin.
  ar:
    name: العفن الرمادي
    signs: تلين الثمار والأزهار والسوق المجروحة وتسمرّ تحت زغب رمادي مغبرّ.
    remedy: هوِّ المكان وأزل البتلات والأوراق الميتة وارفع الثمار عن التربة. ضع المتعفن في كيس برفق كي لا تتطاير الأبواغ.
