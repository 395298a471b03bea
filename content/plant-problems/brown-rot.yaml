kind: disease
text:
  en:
    name: Brown rot
    signs: Fruit browns under rings of buff cushions and hangs on shrivelled; blossom and twig tips may wither too.
    remedy: Remove every mummified fruit from tree and ground and cut out blighted twigs. Thin the crop so that fruits do not touch.
  es:
    name: Podredumbre parda
    signs: El fruto pardea con anillos de almohadillas beige y queda momificado; también se secan flores y puntas de ramas.
    remedy: Retira todas las momias del árbol y del suelo y corta los brotes secos. Aclara para que los frutos no se toquen.
  fr:
    name: Moniliose
    signs: Les fruits brunissent sous des cercles de coussinets beiges et restent momifiés ; fleurs et rameaux peuvent aussi sécher.
    remedy: Enlevez toutes les momies de l’arbre et du sol et coupez les rameaux desséchés. Éclaircissez pour que les fruits ne se touchent pas.
  de:
    name: Monilia
    signs: Früchte faulen braun mit hellen Polsterringen und bleiben als Mumien hängen; auch Blüten und Triebspitzen können verdorren.
    remedy: Alle Fruchtmumien von Baum und Boden sammeln und dürre Zweige ausschneiden. So ausdünnen, dass sich Früchte nicht berühren.
  pt:
    name: Podridão-parda
    signs: O fruto escurece com anéis de almofadinhas bege e fica mumificado; flores e pontas de ramos também podem secar.
    remedy: Retire todas as múmias da árvore e do chão e corte os ramos secos. Faça raleio para que os frutos não se toquem.
  it:
    name: Moniliosi
    signs: I frutti imbruniscono con cerchi di cuscinetti beige e restano mummificati; possono seccare anche fiori e rametti.
    remedy: Togli ogni mummia da albero e terreno e taglia i rametti disseccati. Dirada perché i frutti non si tocchino.
  tr:
    name: Monilya
    signs: Meyve bej kabarcık halkalarıyla çürür ve dalda mumyalaşır; çiçek ve sürgün uçları da kuruyabilir.
    remedy: Ağaçtaki ve yerdeki tüm mumyaları toplayın, kuruyan dalları kesin. Meyveleri birbirine değmeyecek biçimde seyreltin.
  ar:
    name: العفن البني
    signs: تسمرّ الثمار تحت حلقات من وسائد فاتحة وتبقى محنطة على الشجرة، وقد تجف الأزهار وأطراف الأغصان.
    remedy: اجمع كل ثمرة محنطة من الشجرة والأرض واقطع الأغصان الملفوحة. خفّ الثمار حتى لا تتلامس.
