kind: pest
text:
  en:
    name: Cabbage root fly
    signs: Young brassicas turn bluish, wilt in sun and pull up easily, with white maggots in the roots.
    remedy: Fit a snug collar around each stem at planting, or use mesh on freshly rotated ground. Earth up lightly attacked plants and destroy the rest with their roots.
  es:
    name: Mosca de la col
    signs: Las coles jóvenes azulean, se marchitan al sol y se arrancan sin esfuerzo, con larvas blancas en la raíz.
    remedy: Ajusta un collar al tallo al plantar, o usa malla en terreno rotado. Aporca las poco atacadas y destruye las demás con su raíz.
  fr:
    name: Mouche du chou
    signs: Les jeunes choux bleuissent, flétrissent au soleil et s'arrachent sans effort, des asticots blancs dans les racines.
    remedy: Ajustez une collerette à la plantation, ou posez un filet sur une parcelle sans choux récents. Buttez les plants peu touchés et détruisez les autres avec leurs racines.
  de:
    name: Kohlfliege
    signs: Junger Kohl wird bläulich, welkt in der Sonne und lässt sich leicht herausziehen, an den Wurzeln sitzen weiße Maden.
    remedy: Beim Pflanzen Kohlkragen anlegen oder nach Beetwechsel ein Netz auflegen. Leicht befallene Pflanzen anhäufeln, die übrigen samt Wurzel vernichten.
  pt:
    name: Mosca-da-couve
    signs: As couves novas ficam azuladas, murcham ao sol e saem fácil da terra, com larvas brancas nas raízes.
    remedy: Ajuste um colar ao caule no plantio, ou use tela em área de rotação. Chegue terra às pouco atacadas e destrua as outras com a raiz.
  it:
    name: Mosca del cavolo
    signs: I cavoli giovani diventano bluastri, appassiscono al sole e si sfilano facilmente, con larve bianche nelle radici.
    remedy: Mettere un collare aderente al fusto al trapianto, o una rete su terreno avvicendato. Rincalzare le piante poco colpite e distruggere le altre con le radici.
  tr:
    name: Lahana sineği
    signs: Genç lahanagiller morarır, güneşte solar ve kolayca sökülür; köklerinde beyaz kurtlar bulunur.
    remedy: Dikimde gövdeye sıkı bir yaka takın ya da yerini değiştirip tülle örtün. Az zarar görenlerin boğazını doldurun, ötekileri köküyle yok edin.
  ar:
    name: ذبابة جذور الملفوف
    signs: تزرقّ شتلات الكرنبيات وتذبل في الشمس وتنقلع بسهولة، وفي جذورها يرقات بيضاء.
    remedy: ضع طوقًا محكمًا حول الساق عند الشتل، أو استعمل الشبك في أرض جديدة. ردّم الخفيفة الإصابة وأتلف الباقي بجذوره.
